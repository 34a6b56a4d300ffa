import { findGreatest } from '@ascentile/content/authoring/exhibits.js';

const PRODUCTS = {
  lamp: { weight: 3, liters: 40 },
  kettle: { weight: 2, liters: 10 },
  skillet: { weight: 6, liters: 10 },
  quilt: { weight: 2, liters: 60 },
};

const getOldCharge = ({ weight }) => 4 + 2 * weight;
const getNewCharge = ({ weight, liters }) => 5 + 1.5 * Math.max(weight, liters / 5);
const hasHigherCharge = (product) => getNewCharge(product) > getOldCharge(product);

function getSharedBoxSaving(first, second) {
  const box = { weight: first.weight + second.weight, liters: first.liters + second.liters };
  return getNewCharge(first) + getNewCharge(second) - getNewCharge(box);
}

const lowersCharge = (product, changes) =>
  getNewCharge({ ...product, ...changes }) < getNewCharge(product);

export default {
  sources: [
    {
      title: 'Carrier',
      text: '**Notice to customers**\n\nUntil now we have charged $4 per parcel plus $2 per kilogram of actual weight. Our vans, however, usually run out of space long before they reach their weight limit.\n\nFrom June 1 we will charge $5 per parcel plus $1.50 per kilogram of *billable weight*. A parcel’s billable weight is the greater of its actual weight and its volume weight, which is 1 kilogram for every 5 liters of volume.',
    },
    {
      title: 'Products',
      text: 'Hearth & Home sends all of its orders by this carrier. The table shows four of its products, each packed as a parcel.\n\n| Product | Weight (kg) | Volume (liters) |\n| --- | --- | --- |\n| Kettle | 2 | 10 |\n| Lamp | 3 | 40 |\n| Quilt | 2 | 60 |\n| Skillet | 6 | 10 |',
    },
    {
      title: 'Memo',
      text: '**From Hearth & Home’s shipping manager**\n\nAt present every product travels as a separate parcel. From June 1, when a customer orders two products, we will strap the two boxes together. The carrier will treat them as one parcel whose weight and volume are the sums of those of the two boxes.\n\nWe are also testing new packaging. Vacuum bags look promising for textiles, though the lamp’s shade cannot be made any smaller.',
    },
  ],
  questions: [
    {
      id: 'dearer-products',
      difficulty: 0,
      stem: 'For each product, select Yes if sending it as a separate parcel will cost more under the new tariff than under the old. Otherwise select No.',
      options: ['Yes', 'No'],
      solution:
        'Divide the volume by 5, take the greater of that and the actual weight, and compare the two charges.',
      parts: [
        {
          text: 'Kettle',
          answer: 'No',
          reason: 'Both of its weights are 2 kilograms, and both tariffs come to $8.',
          compute: () => hasHigherCharge(PRODUCTS.kettle),
        },
        {
          text: 'Lamp',
          answer: 'Yes',
          reason: 'It will be billed as 8 kilograms, so the charge rises from $10 to $17.',
          compute: () => hasHigherCharge(PRODUCTS.lamp),
        },
        {
          text: 'Skillet',
          answer: 'No',
          reason: 'It is still billed as 6 kilograms, so the charge falls from $16 to $14.',
          compute: () => hasHigherCharge(PRODUCTS.skillet),
        },
      ],
    },
    {
      id: 'packaging-changes',
      difficulty: 0.6,
      stem: 'For each change of packaging, select Yes if it would lower the charge for sending that product as a separate parcel under the new tariff. Otherwise select No.',
      options: ['Yes', 'No'],
      solution: 'A change helps only if it lowers the greater of the two weights.',
      parts: [
        {
          text: 'Halving the volume of the kettle’s parcel without changing its weight',
          answer: 'No',
          reason: 'Its actual weight of 2 kilograms would still be billed.',
          compute: () => lowersCharge(PRODUCTS.kettle, { liters: 5 }),
        },
        {
          text: 'Taking 1 kilogram off the skillet’s parcel while doubling its volume',
          answer: 'Yes',
          reason:
            'The volume weight rises only to 4 kilograms, so the billable weight falls from 6 to 5.',
          compute: () => lowersCharge(PRODUCTS.skillet, { weight: 5, liters: 20 }),
        },
        {
          text: 'Halving the volume of the quilt’s parcel while doubling its weight',
          answer: 'Yes',
          reason:
            'The volume weight falls from 12 kilograms to 6, and an actual weight of 4 is still below that.',
          compute: () => lowersCharge(PRODUCTS.quilt, { weight: 4, liters: 30 }),
        },
      ],
    },
    {
      id: 'strapped-boxes',
      difficulty: 1.3,
      stem: 'Under the new tariff, for which of these orders will strapping the boxes together save the most, compared with sending them separately?',
      options: [
        'A kettle and a quilt',
        'A lamp and a quilt',
        'A kettle and a skillet',
        'A lamp and a skillet',
        'A quilt and another quilt',
      ],
      solution:
        'Every pair saves one $5 parcel fee. A pair saves more only if one box is billed by volume and the other has actual weight in excess of its volume weight, for then that excess travels free.',
      parts: [
        {
          answer: 'A lamp and a skillet',
          reason:
            'Separately, the lamp and the skillet are billed as 8 + 6 = 14 kilograms. Together they weigh 9 kilograms and fill 50 liters, so they are billed as 10, which saves a further $6. The orders with a quilt cost the most, but their billable weights simply add, as do those of the kettle and the skillet.',
          compute() {
            const { kettle, lamp, quilt, skillet } = PRODUCTS;
            const savings = {
              'A kettle and a quilt': getSharedBoxSaving(kettle, quilt),
              'A lamp and a quilt': getSharedBoxSaving(lamp, quilt),
              'A kettle and a skillet': getSharedBoxSaving(kettle, skillet),
              'A lamp and a skillet': getSharedBoxSaving(lamp, skillet),
              'A quilt and another quilt': getSharedBoxSaving(quilt, quilt),
            };
            return findGreatest(Object.keys(savings), (order) => savings[order]);
          },
        },
      ],
    },
  ],
};

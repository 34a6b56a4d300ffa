import { regenerateStaleSlots } from './availability.js';
import { settleDueBookings } from './bookingChanges.js';
import { exportBookings } from './bookingLists.js';
import { cancelLearnerBookings } from './bookings.js';
import { defineModels } from './models.js';
import { createRouter } from './routes.js';

async function sweep(context) {
  await settleDueBookings(context);
  await regenerateStaleSlots(context);
}

export const tutoring = {
  defineModels,
  createRouter,
  sweep,
  exportUserData: exportBookings,
  beforeUserDeletion: cancelLearnerBookings,
};

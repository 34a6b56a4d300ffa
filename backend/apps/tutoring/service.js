// What other domains may use.
export { saveAvailability } from './availability.js';
export { bookSlot } from './bookings.js';
export { joinCall } from './calls.js';
export { rateBooking, saveFollowUp } from './followUps.js';
export { listOpenSlots } from './slots.js';
export { saveTutorProfile } from './tutors.js';

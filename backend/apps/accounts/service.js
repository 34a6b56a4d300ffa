// What other domains may use.
export { computeKeyedHash } from './hashing.js';
export {
  assertAccess,
  getProfile,
  lockProfile,
  serializeProfile,
  updateProfile,
} from './profiles.js';
export { emailSchema, nameSchema, timezoneSchema } from './schemas.js';
export { authenticate, createSession } from './sessions.js';
export {
  deleteUser,
  findOrCreateUser,
  getUsersById,
  saveTutorUser,
  serializeUser,
  updateUser,
} from './users.js';

// Route middleware.
import { assertAccess, authenticate } from '../apps/accounts/service.js';
import { createNotFoundError } from './errors.js';

/** Sets `request.user` and `request.tokenHash`. With `role`, the other role gets a 404. */
export const requireUser = (context, role) => async (request, response, next) => {
  Object.assign(request, await authenticate(context, request.headers.authorization));
  if (role && request.user.role !== role) throw createNotFoundError('address');
  next();
};

/** Follows requireUser. */
export const requireAccess = (context, action) => async (request, response, next) => {
  await assertAccess(context, request.user.id, action);
  next();
};

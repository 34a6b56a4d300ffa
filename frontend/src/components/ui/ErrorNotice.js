import { describeError } from '../../utils/errors.js';
import { Notice } from './Notice.js';

/** Shows why an action failed, beside its button. Renders nothing without an `error`. */
export function ErrorNotice({ error }) {
  return error ? <Notice role="alert" aria-live="assertive" {...describeError(error)} /> : null;
}

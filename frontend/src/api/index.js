import { createAccountsApi } from './accounts.js';
import { createClient } from './client.js';
import { createContentApi } from './content.js';
import { createStudyApi } from './study.js';
import { createEssaysApi } from './essays.js';
import { createExamsApi } from './exams.js';
import { createMessagingApi } from './messaging.js';
import { createTutoringApi } from './tutoring.js';

export function createApi(options) {
  const client = createClient(options);
  return {
    accounts: createAccountsApi(client),
    content: createContentApi(client),
    study: createStudyApi(client),
    essays: createEssaysApi(client),
    exams: createExamsApi(client),
    messaging: createMessagingApi(client),
    tutoring: createTutoringApi(client),
  };
}

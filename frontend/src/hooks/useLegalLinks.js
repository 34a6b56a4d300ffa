import { useAction } from './useAction.js';
import { useSession } from './useSession.js';

const DOCUMENTS = [
  { id: 'terms', title: 'Terms of use', icon: 'document-text-outline' },
  { id: 'privacy', title: 'Privacy policy', icon: 'shield-checkmark-outline' },
];

/** Returns the `links` that this build has a `url` for, and the action whose `run(url)` opens one. */
export function useLegalLinks() {
  const { legalUrls, openUrl } = useSession().adapters;
  const links = DOCUMENTS.map((link) => ({ ...link, url: legalUrls[link.id] }));
  return { links: links.filter(({ url }) => url), open: useAction(openUrl) };
}

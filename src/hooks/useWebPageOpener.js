import { useToast } from '../components/ui';
import { useServices } from '../services/ServicesContext';

/** Returns `openWebPage(url)`, which shows `failureMessage` when no browser can open `url`. */
export function useWebPageOpener(failureMessage) {
  const { links } = useServices();
  const showToast = useToast();
  return (url) => links.openWebPage(url).catch(() => showToast({ message: failureMessage }));
}

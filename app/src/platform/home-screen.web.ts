import { create } from 'zustand';
import type { WayToInstall } from './home-screen';

declare global {
  interface WindowEventMap {
    beforeinstallprompt: Event & { prompt(): Promise<unknown> };
  }
}

/** An iPhone gives the installed app storage of its own, hence the last step. */
const IPHONE_STEPS = [
  'In Safari, tap Share. It may be under the ••• button.',
  'Choose Add to Home Screen.',
  'Open it from there, and sign in once more.',
];

const useQuestion = create<{ way?: WayToInstall }>(() => ({}));

const withdraw = (): void => useQuestion.setState({ way: undefined });

/** Undefined once the app is installed, and in a browser that cannot install it. */
export function useWayToInstall(): WayToInstall | undefined {
  const { way } = useQuestion();
  if (matchMedia('(display-mode: standalone)').matches) return undefined;
  return way ?? (/iPhone|iPad/.test(navigator.userAgent) ? { steps: IPHONE_STEPS } : undefined);
}

/** Holds back the browser's own offer, which would come before he has seen a verse. It can be made once. */
export function watchInstalling(): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener(
    'beforeinstallprompt',
    (offer) => {
      offer.preventDefault();
      useQuestion.setState({ way: { ask: () => offer.prompt().finally(withdraw) } });
    },
    { signal },
  );
  addEventListener('appinstalled', withdraw, { signal });
  return () => listening.abort();
}

/** Asks the browser not to clear his unsent work when space runs short. It may refuse, or have no way to be asked. */
export function keepStorage(): void {
  void navigator.storage?.persist?.();
}

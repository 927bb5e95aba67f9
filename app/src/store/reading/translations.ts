import {
  catalogueSchema,
  FALLBACK_TRANSLATION,
  type Catalogue,
  type Translation,
} from '@mens-social/core/scripture/schemas';
import { z } from 'zod';
import { createAccountStore } from '@/sync/account-store';
import { useSettings } from '@/store/settings';

export const useCatalogue = createAccountStore('catalogue', catalogueSchema.extend({ cursor: z.string().optional() }), {
  translations: [],
  defaultTranslation: FALLBACK_TRANSLATION,
  edition: '',
  monthEditions: {},
});

interface Translations {
  translations: Translation[];
  /** The code that he chose, if the server still has it. */
  chosen: string | undefined;
  /** His choice, else the editor's. */
  current: string;
}

function translationsOf({ translations, defaultTranslation }: Catalogue, setting: string | null): Translations {
  const chosen = translations.find(({ code }) => code === setting?.toUpperCase())?.code;
  return { translations, chosen, current: chosen ?? defaultTranslation };
}

export const translationsNow = (): Translations =>
  translationsOf(useCatalogue.getState(), useSettings.getState().translation);

/** Its caller also renders again when an edition changes, which is how cached Scripture gets refreshed. */
export const useTranslations = (): Translations =>
  translationsOf(
    useCatalogue(),
    useSettings((settings) => settings.translation),
  );

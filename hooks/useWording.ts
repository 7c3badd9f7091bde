import { create } from 'zustand';
import type { Language } from '@/constants/wording';
import { TRANSLATORS, type Translate } from '@/lib/wording';
import { updateDevice, useFamily } from '@/store/family';

/** The language chosen during the first launch, before there is a save to keep it in. */
const useFirstLanguage = create<Language>(() => 'fr');

export function useLanguage(): Language {
  const first = useFirstLanguage();
  return useFamily((family) => family.device?.language) ?? first;
}

export const useWording = (): Translate => TRANSLATORS[useLanguage()];

export function switchLanguage(from: Language): void {
  const language = from === 'fr' ? 'en' : 'fr';
  useFirstLanguage.setState(language, true);
  updateDevice(() => ({ language }));
}

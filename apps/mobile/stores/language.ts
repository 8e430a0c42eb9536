import { LANGUAGES, type Language } from '@food-rescue/core/rules/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { create } from 'zustand';

const STORAGE_KEY = 'language';

interface LanguageChoice {
  /** The language in use. */
  language: Language;
  /** The user's own choice; null follows the device. */
  chosen: Language | null;
}

export const useLanguage = create<LanguageChoice>(() => ({ language: 'en', chosen: null }));

function supported(code: string | null): Language | null {
  return LANGUAGES.find((language) => language === code) ?? null;
}

async function speak(chosen: Language | null): Promise<void> {
  const ofDevice = getLocales()
    .map(({ languageCode }) => supported(languageCode))
    .find(Boolean);
  const language = chosen ?? ofDevice ?? 'en';
  await changeLanguage(language);
  useLanguage.setState({ language, chosen });
}

export async function restoreLanguage(): Promise<void> {
  await speak(supported(await AsyncStorage.getItem(STORAGE_KEY)));
}

export async function chooseLanguage(chosen: Language | null): Promise<void> {
  await speak(chosen);
  await AsyncStorage.setItem(STORAGE_KEY, chosen ?? '');
}

import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts. Returns true once they have loaded or failed. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({ SpaceGrotesk_500Medium, SpaceGrotesk_600SemiBold });
  return areLoaded || error !== null;
}

import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the app uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold });
  return isLoaded || error !== null;
}

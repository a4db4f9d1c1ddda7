import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';

/** True once text can render: in Sora, or in the system font if Sora failed to load. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Sora_400Regular, Sora_600SemiBold, Sora_700Bold });
  return isLoaded || error !== null;
}

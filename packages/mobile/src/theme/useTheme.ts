// Light or dark, as the system has it.
import { useColorScheme } from 'react-native';
import { themes, type Theme } from './palettes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

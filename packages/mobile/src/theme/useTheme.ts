// Light or dark, as the system has it.
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { themes, type Theme } from './palettes';

const systemTheme = (): Theme =>
  Appearance.getColorScheme() === 'dark' ? themes.dark : themes.light;

// One listener serves every text and icon on screen.
const useSystemTheme = create(systemTheme);
Appearance.addChangeListener(() =>
  useSystemTheme.setState(systemTheme(), true)
);

export function useTheme(): Theme {
  return useSystemTheme();
}

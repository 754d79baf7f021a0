// The five tabs, each named after its first screen.

export const TABS = [
  { name: 'Plan', icon: 'plan' },
  { name: 'Map', icon: 'map' },
  { name: 'Boards', icon: 'board' },
  { name: 'Drive', icon: 'car' },
  { name: 'Alerts', icon: 'bell' },
] as const;

export type TabName = (typeof TABS)[number]['name'];

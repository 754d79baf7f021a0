// The app's own icons, as strokes on a 24-point grid.

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const dot = (x: number, y: number): string => `M${x} ${y}h.01`;

const box = (x: number, y: number, w: number, h: number, r: number): string =>
  `M${x + r} ${y}h${w - 2 * r}q${r} 0 ${r} ${r}v${h - 2 * r}q0 ${r} ${-r} ${r}h${2 * r - w}q${-r} 0 ${-r} ${-r}v${2 * r - h}q0 ${-r} ${r} ${-r}z`;

const RING = circle(12, 12, 9);

export const ICON_PATHS = {
  back: 'M14.5 5l-7 7 7 7',
  forward: 'M9.5 5l7 7-7 7',
  down: 'M6 9.5l6 6 6-6',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M6 12h12',
  question:
    'M8.5 8.5a3.5 3.5 0 1 1 5.4 2.9c-1.2.8-1.9 1.4-1.9 2.9' + dot(12, 19),
  expand: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  arrow: 'M12 20V5M5.5 11L12 4.5 18.5 11',
  ban: `${RING}M5.7 5.7l12.6 12.6`,
  note: 'M5 4h14v10l-6 6H5zM19 14h-6v6M9 9h6',
  share: 'M12 15V3.5M8 7l4-4 4 4M8 11H5v9h14v-9h-3',
  hourglass: 'M6.5 4h11L6.5 20h11z',
  search: circle(10.5, 10.5, 6.5) + 'M15.5 15.5L20.5 20.5',
  swap: 'M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5',
  refresh: 'M19.5 13a7.5 7.5 0 1 1-1.8-6L20 9.5M20 4.5v5h-5',
  edit: 'M4 20l1-4.5L16 4.5 19.5 8 8.5 19zM13.5 7l3.5 3.5',
  bin: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  star: 'M12 3.5l2.6 5.6 6 .8-4.4 4.2 1.1 6L12 17.2 6.7 20.1l1.1-6L3.4 9.9l6-.8z',
  bookmark: 'M6.5 4h11v16.5L12 16.5l-5.5 4z',
  settings:
    'M4 7h9M19 7h1M4 17h1M11 17h9' + circle(16, 7, 2.6) + circle(8, 17, 2.6),
  home: 'M4 11l8-7 8 7v9h-5.5v-5.5h-5V20H4z',
  work: box(3.5, 7.5, 17, 12, 2) + 'M9 7.5v-3h6v3M3.5 13h17',
  pin:
    'M12 21c-4.5-4.5-7-7.5-7-11a7 7 0 0 1 14 0c0 3.5-2.5 6.5-7 11z' +
    circle(12, 10, 2.4),
  locate:
    circle(12, 12, 6.5) +
    circle(12, 12, 1.5) +
    'M12 2.5v3M12 18.5v3M2.5 12h3M18.5 12h3',
  directions: 'M20 4L4 11l7 2 2 7z',
  clock: RING + 'M12 7v5.5l3.5 2',
  timer: circle(12, 13.5, 7.5) + 'M9.5 2.5h5M12 13.5l3-3.5',
  calendar: box(4, 5.5, 16, 15, 2) + 'M4 10.5h16M8.5 3v4M15.5 3v4',
  info: RING + 'M12 11v5.5' + dot(12, 7.7),
  warning: 'M12 3.5L21.5 20h-19zM12 10v4' + dot(12, 17),
  offline:
    'M3 9.5a13 13 0 0 1 18 0M6.5 13.5a8 8 0 0 1 11 0M4 3.5l16 17' +
    dot(12, 18.5),
  list:
    'M9 6.5h11M9 12h11M9 17.5h11' +
    dot(4.5, 6.5) +
    dot(4.5, 12) +
    dot(4.5, 17.5),
  plan:
    circle(6, 18, 2.5) +
    circle(18, 6, 2.5) +
    'M8.5 18H15a3 3 0 0 0 0-6H9a3 3 0 0 1 0-6h6.5',
  map: 'M3.5 6.5L9 4l6 2.5L20.5 4v13.5L15 20l-6-2.5L3.5 20zM9 4v13.5M15 6.5V20',
  board: box(3, 4.5, 18, 15, 2) + 'M7 9.5h6M7 14.5h6M16.5 9.5h.5M16.5 14.5h.5',
  car:
    'M3.5 12l2.5-6.5h12l2.5 6.5v7H17v-2H7v2H3.5zM3.5 12h17' +
    dot(7, 14.5) +
    dot(17, 14.5),
  bell: 'M4.5 17h15c-1.5-1.5-2-3-2-7a5.5 5.5 0 0 0-11 0c0 4-.5 5.5-2 7zM10 20.5h4',
  truck:
    'M5 17H2.5V5.5h11V17H9M13.5 9h4.5l3.5 4v4H19M13.5 17H15' +
    circle(7, 17.5, 2) +
    circle(17, 17.5, 2),
  wagon:
    'M5 16.5H2.5L3.5 8H14l3.5 4 4 1v3.5H19M9 16.5h6M3 12h14.5M9.5 8v4' +
    circle(7, 17, 2) +
    circle(17, 17, 2),
  fuel: 'M5 20.5V4h9v16.5M3.5 20.5h12M5 10.5h9M14 13.5h2.5v3a1.75 1.75 0 0 0 3.5 0V9l-2.5-2.5',
  parking:
    box(3.5, 3.5, 17, 17, 3) + 'M9.5 16.5v-9h3.2a2.7 2.7 0 0 1 0 5.4H9.5',
  restArea: 'M7 6.5h10M10 6.5L6.5 19M14 6.5L17.5 19M3 13.5h18',
  toilets:
    'M6 11V4h5v7M4.5 11h15c0 3.5-2.5 5-5 5.5l1 4h-8l1-4.5c-2.5-.8-4-2.5-4-5z',
  water: 'M12 3.5c3.5 4 6 7 6 10.5a6 6 0 0 1-12 0c0-3.5 2.5-6.5 6-10.5z',
  bbq: 'M4.5 9.5h15a7.5 6 0 0 1-15 0zM9 15.5L7 21M15 15.5l2 5.5M9.5 3.5V6M14.5 3.5V6',
  shelter: 'M2.5 11L12 4.5l9.5 6.5zM6 11v9M18 11v9',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7 7 0 0 0 20 14.5z',
  walk:
    circle(13, 4.5, 1.6) +
    'M12.5 8.5l-1.5 6 3.5 2.5.8 4M11 14.5L8 21M7.5 12.5L9 9.5l3.5-1 2 3.5 3 1',
  metro: RING + 'M8 15.5v-7l4 5 4-5v7',
  train:
    box(5.5, 3, 13, 14.5, 3) +
    'M5.5 11h13M9 17.5L7 21M15 17.5l2 3.5' +
    dot(9, 14.3) +
    dot(15, 14.3),
  regionalTrain:
    'M2.5 6.5H12c4.5 0 9.5 5 9.5 8 0 1.5-1 2-2.5 2H2.5M2.5 11.5h17.5M8 6.5v5M13 6.6v4.9M2.5 20h19',
  bus:
    box(4.5, 3.5, 15, 14.5, 2) +
    'M4.5 12h15M4.5 7h15M7.5 18v2.5M16.5 18v2.5' +
    dot(8, 15) +
    dot(16, 15),
  ferry:
    'M5 17.5L3 12.5h18l-2 5M6.5 12.5v-5h11v5M12 7.5V4M3 20.5q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0',
  lightRail:
    box(6.5, 6.5, 11, 12, 3) +
    'M8 3h8M12 3v3.5M6.5 13h11M9.5 18.5L8 21M14.5 18.5L16 21' +
    dot(12, 15.8),
  coach:
    'M5 17H2.5V6.5H19l2.5 5.5v5H19M9 17h6M2.5 12h19M8 6.5V12M14 6.5V12' +
    circle(7, 17.5, 2) +
    circle(17, 17.5, 2),
} as const;

export type IconName = keyof typeof ICON_PATHS;

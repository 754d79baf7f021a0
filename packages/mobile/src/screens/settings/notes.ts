// The privacy note and the credits. docs/privacy.md says the same in full.

export const PRIVACY_NOTE = [
  {
    title: 'On this phone',
    detail:
      'Your places, trips, favourites and settings are stored only here. There is no account or advertising.',
  },
  {
    title: 'Your deliveries',
    detail:
      'Your stops are kept on this phone for 90 days, each with its zone, docket, times and the hours shown. Your run, notes and the signs you saw stay until you remove them. The server keeps none of it, and nobody else gets it unless you tap Share.',
  },
  {
    title: 'Sent to the server',
    detail:
      "A random install id, what you search for (dockets too), the stops you open and the points you ask about, including your location. They travel encrypted, and the server doesn't store or log them.",
  },
  {
    title: 'Kept by the server',
    detail:
      'The lines you follow, under a hash of the install id, while notifications are on. They are erased when you stop or delete your data, or after 90 days unused.',
  },
  {
    title: 'Seen by others',
    detail:
      'Google draws the maps, so it learns the area shown and receives device data under its own privacy policy. Directions passes the destination to your navigation app.',
  },
];

export const CREDITS = [
  {
    title: 'Transport for NSW',
    detail:
      'Timetables, live services, alerts, loading zones, car parks and rest areas (CC BY).',
  },
  { title: 'NSW FuelCheck', detail: 'Fuel prices.' },
  {
    title: 'City of Sydney',
    detail:
      'Traffic committee decisions that update loading zones. Their matching to zones is model-labelled and has not been checked on the street.',
  },
  {
    title: 'G-NAF',
    detail:
      'Incorporates or developed using G-NAF © Geoscape Australia licensed by the Commonwealth of Australia under the Open Geo-coded National Address File (G-NAF) End User Licence Agreement.',
  },
  { title: 'NSW Spatial Services', detail: 'Named places.' },
  {
    title: 'OpenStreetMap',
    detail:
      "© OpenStreetMap contributors, ODbL. The CBD's streets, addresses, named places and base map.",
  },
  {
    title: 'Inter',
    detail: 'Typeface © The Inter Project Authors, SIL Open Font License 1.1.',
  },
];

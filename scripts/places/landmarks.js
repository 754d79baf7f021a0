// The extract's named buildings, hotels, shops and sights, each with its address.
import {
  displayName,
  distanceMetres,
  nameKey,
  groupBy,
} from '@sydney-transit/shared';
import { PROMINENCE } from '../../packages/server/src/services/search/entry';
import { closestPair } from '../../packages/server/src/services/search/geometry';
import { addressesOn, isAddress } from './addresses';

const TYPE_TAGS =
  'shop amenity tourism office healthcare craft leisure historic building building:part'.split(
    ' '
  );
const OTHER_NAME_TAGS = [
  'short_name',
  'alt_name',
  'old_name',
  'addr:housename',
];
/** Nothing is delivered to these, and many are named after the landmark beside them. */
const STREET_FURNITURE =
  /^(artwork|information|viewpoint|toilets|shower|shelter|bench|fountain|clock|atm|telephone|post_box|parcel_locker|vending_machine|recycling|public_bookcase|memorial|loading_dock|parking_entrance|bicycle_\w+|car_sharing|charging_station|taxi|pitch|playground|ferry_terminal|bus_station|service|roof|shed|ruins|vacant)$/;
const TYPE_PROMINENCE = [
  [/^(attraction|mall|department_store|university|hospital|museum)$/, 0.5],
  [/^(hotel|theatre|supermarket|park|conference_centre|townhall)$/, 0.35],
];
/** For a place with its own encyclopedia entry. */
const FAME = 0.3;
const OTHER_NAME_PROMINENCE = -0.1;
/** A place is often mapped twice, as a point and as its outline. */
const SAME_PLACE_METRES = 90;

const isBuilding = ({ isArea, tags }) =>
  isArea && Boolean(tags.building ?? tags['building:part']);

function namesOf(tags) {
  const { name, branch = '' } = tags;
  const own = name?.includes(branch) === false ? `${name} ${branch}` : name;
  return [own, ...OTHER_NAME_TAGS.flatMap(tag => tags[tag]?.split(';') ?? [])]
    .filter(text => /[a-z]{2}/i.test(text ?? '') && !isAddress(text))
    .filter(text => !/^(building|tower|block) \w{1,2}$/i.test(text));
}

function landmarksAt(feature, addressOf) {
  const { tags, lat, lon } = feature;
  const tag = TYPE_TAGS.find(key => tags[key]);
  const isTransport = tags.railway ?? tags.public_transport ?? tags.highway;
  if (!tag || feature.isLine || isTransport || STREET_FURNITURE.test(tags[tag]))
    return [];
  const names = namesOf(tags);
  if (names.length === 0) return [];
  const type = tags[tag].split(';')[0];
  const address = addressOf(feature);
  const prominence =
    (TYPE_PROMINENCE.find(([types]) => types.test(type))?.[1] ??
      PROMINENCE[isBuilding(feature) ? 'building' : 'tenant']) +
    (tags.wikidata ? FAME : 0);
  const isPlain = type === 'yes' || (/^building/.test(tag) && type !== 'hotel');
  return names.map((name, index) => ({
    name: name.trim(),
    type: isPlain ? '' : displayName(type.replaceAll('_', ' ')),
    address: address
      ? `${address.number.label} ${address.street}`
      : (tags['addr:street'] ?? ''),
    prominence: prominence + (index > 0 ? OTHER_NAME_PROMINENCE : 0),
    lat,
    lon,
  }));
}

export function landmarksOf(features, addresses) {
  const buildings = features.filter(isBuilding);
  /** Its own, else its building's, else the nearest that lies in its building. */
  function addressOf(feature) {
    const sites = [feature, ...buildings.filter(one => one.contains(feature))];
    const within = () =>
      addresses.filter(address => sites.some(site => site.contains(address)));
    return sites.flatMap(addressesOn)[0] ?? closestPair([feature], within())?.b;
  }
  // Pitt Street Mall is a place of its own, though its numbers are Pitt Street's.
  const malls = features
    .filter(
      ({ isArea, tags }) =>
        isArea && tags.highway && / Street Mall$/.test(tags.name)
    )
    .map(mall => ({ ...mall, tags: { name: mall.tags.name, shop: 'mall' } }));
  const bestFirst = [...features, ...malls]
    .flatMap(feature => landmarksAt(feature, addressOf))
    .sort((a, b) => b.prominence - a.prominence);
  return [...groupBy(bestFirst, ({ name }) => nameKey(name)).values()]
    .map(namesakes =>
      groupBy(namesakes, one =>
        namesakes.find(best => distanceMetres(one, best) <= SAME_PLACE_METRES)
      )
    )
    .flatMap(twins => [...twins.values()])
    .map(twins => ({
      ...twins[0],
      address: twins.find(twin => twin.address)?.address ?? '',
    }));
}

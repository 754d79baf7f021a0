// Tells what a line of a dispatcher's message is: an address, a heading, or
// part of the docket beside it.

const anyOf = (words: string): string => `(?:${words.split(' ').join('|')})`;

const STREET_TYPE = anyOf(
  'st str street rd road pl place ln la lane ave? avenue sq square dr drive pde parade way walk hwy highway cres crescent tce terrace bvd blvd boulevarde? quay circuit cct close court ct mall row promenade esplanade arcade alley wharf'
);
const HOUSE = String.raw`\d{1,4}[a-z]?(?: ?[-–/] ?\d{1,4}[a-z]?)?`;
const STREET = String.raw`(?:(?:[a-z'’]+\.? ){1,3}${STREET_TYPE}|broadway)\b`;
const ADDRESS = new RegExp(String.raw`\b${HOUSE},? ${STREET}`, 'i');
const OPENS_WITH_ADDRESS = new RegExp(`^${HOUSE} ${STREET}`, 'i');
const CORNER = new RegExp(
  String.raw`\b(?:cnr|corner)\b|(?:&|\band) ${STREET}`,
  'i'
);

/** Lines that come before an address on a label. */
const LEAD_IN = new RegExp(
  String.raw`^(?:(?:levels?|lvl|lv?|suite|ste|unit|shop|floor|tower|room|dock) ?[a-z]?\d[\w.-]*(?:[ ,/]+|$))+$|^(?:ground|\d+(?:st|nd|rd|th)) floor$|^(?:attn|attention|c/[-o]|(?:to|name|customer|company|consignee|receiver):)|\b(?:pty|ltd|limited|p/l)\.?$`,
  'i'
);
/** Lines that say more about the address above them. */
const FOLLOW_ON = new RegExp(
  [
    `^${anyOf("ph phone mob mobile tel contact ref notes? instructions? ask call ring text buzz leave enter entry access use.the go.to please pls signature fragile urgent heavy atl via must do.not don't closed")}\\b`,
    String.raw`^[\d +()-]{8,}$`,
    String.raw`^\(.*\)$`,
    String.raw`^(?:x ?)?\d+ ?(?:x )?${anyOf('ctns? cartons? box(?:es)? parcels? pallets? items? satchels? pcs kg bags?')}\b[^,]*$`,
    String.raw`^(?:${anyOf('sydney haymarket barangaroo ultimo pyrmont darlinghurst the.rocks (?:millers|dawes).point surry.hills cbd nsw australia 2\\d{3}')}[ ,]*)+$`,
  ].join('|'),
  'i'
);

const DAY = anyOf(
  'mon tues? wed thu(?:rs)? fri sat (?:mon|tues|wednes|thurs|fri|satur|sun)day today tomorrow'
);
const MONTH = `${anyOf('jan feb mar apr may jun jul aug sep oct nov dec')}[a-z]*`;
const TITLE_WORD = anyOf(
  String.raw`runs? runsheet deliveries dockets manifest drops jobs stops orders addresses list schedule report export(?:ed)? generated printed couriers driver route van\s\d+ \d\d?(?:st|nd|rd|th)?\s${MONTH} ${MONTH}\s\d+`
);
const TITLE = new RegExp(
  String.raw`\b(?:${TITLE_WORD}|${DAY})\b|\b\d{1,4}[-/]\d\d?[-/]\d{2,4}\b|^(?:(?:hi|hey|hello|g'day|good morning|morning)\b|sep=|#+ )`,
  'i'
);
const HEADING_WORD = anyOf(
  'am pm morning afternoon evening cbd city total page of end delivery address docket'
);
const HEADING = new RegExp(
  String.raw`^(?:(?:${TITLE_WORD}|${DAY}|${HEADING_WORD})\b[\W\d]*)+$|:$`,
  'i'
);

const SIGN_OFF =
  /^(?:thanks|thank you|thx|cheers|(?:kind )?regards|sent from)\b/i;

export const isSignOff = (line: string): boolean =>
  SIGN_OFF.test(line) && !hasAddress(line);
export const hasAddress = (line: string): boolean =>
  ADDRESS.test(line) || CORNER.test(line);
export const opensWithAddress = (text: string): boolean =>
  OPENS_WITH_ADDRESS.test(text);
export const isLeadIn = (line: string): boolean =>
  LEAD_IN.test(line) && !hasAddress(line);
export const isFollowOn = (line: string): boolean => FOLLOW_ON.test(line);

/** Above the first docket, a line needs less to count as a heading. */
export function isHeading(line: string, isAtTop: boolean): boolean {
  if (hasAddress(line) || /\b(?:by|before) \d/i.test(line)) return false;
  return HEADING.test(line) || isSignOff(line) || (isAtTop && TITLE.test(line));
}

const UNIT_PATTERN = /^(flat|apartment|apt|unit|plot)\b/i;
const HOUSE_NUMBER_PATTERN = /^\d[\w/-]*(\s+|$)/;

/** Returns "address, area", without the area when the address already ends with it. */
export function formatFullAddress({ address, area }) {
  const isAreaRedundant = !area || address.toLowerCase().endsWith(area.toLowerCase());
  return isAreaRedundant ? address : `${address}, ${area}`;
}

function extractStreet(address) {
  const streets = address
    .split(',')
    .map((part) => part.trim())
    .filter((part) => !UNIT_PATTERN.test(part))
    .map((part) => part.replace(HOUSE_NUMBER_PATTERN, ''));
  return streets.find(Boolean) ?? address;
}

/** Returns each home's street name, or its whole address when two homes share a street. */
export function listShortNames(homes) {
  const streets = homes.map((home) => extractStreet(home.address));
  return streets.map((street, index) =>
    streets.indexOf(street) === streets.lastIndexOf(street) ? street : homes[index].address,
  );
}

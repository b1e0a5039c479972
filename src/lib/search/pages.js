/** A listing whose price changes between two requests can appear on both pages; it is kept once. */
export function flattenPages(pages) {
  const listings = pages.flatMap((page) => page.items);
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}

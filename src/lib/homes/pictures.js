/**
 * @typedef {object} Picture
 * @property {string} id
 * @property {string} [url] Absent while the file is only on this phone.
 * @property {boolean} [isOwnPhoto] Added by a buyer, and not part of the listing.
 * @property {string} [rejectionMessage] Why the server refused the upload.
 */

/**
 * Returns the listing's pictures, then the buyers' photos. Also accepts an item of the feed.
 *
 * @returns {Picture[]}
 */
export function listPictures({ photoUrls, photos = [] }) {
  const listingPictures = [...new Set(photoUrls)].map((url) => ({ id: url, url }));
  return [...listingPictures, ...photos];
}

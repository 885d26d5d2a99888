const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns when something deleted at `deletedAt` leaves Recently deleted. Both in ms. */
export function getExpiryTime(deletedAt) {
  return deletedAt + RETENTION_MS;
}

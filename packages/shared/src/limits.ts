const MB = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: MB,
  signedOutBodyBytes: 16 * 1024,
  photoBytes: 10 * MB,
  photoPixels: 100_000_000,
  photosPerPost: 4,
  postLength: 500,
  replyLength: 280,
  repliesPerPost: 300,
  noteLength: 280,
  importBytes: 50 * MB,
  setsPerFestival: 20_000,
  friends: 5_000,
  contactHashes: 10_000,
  searchLength: 100,
  pageSize: 100,
} as const;

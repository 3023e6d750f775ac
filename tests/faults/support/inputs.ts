import { randomBytes, randomUUID } from "node:crypto";
import sharp from "sharp";

/** A photo unlike any other, which hardly compresses. */
export const noisyPhoto = (edge: number): Promise<Buffer> =>
  sharp(randomBytes(edge * edge * 3), { raw: { width: edge, height: edge, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();

export const linesOf = (header: string, count: number, line: (n: number) => string): string =>
  [header, ...Array.from({ length: count }, (_, n) => line(n))].join("\n");

export const artistsCsv = (count: number): string =>
  linesOf("name,genres", count, () => `Act ${randomUUID().slice(0, 13)},techno`);

export const FESTIVAL_CSV = `name,start,end,city,country,lat,lng,timezone
Fernside,2099-07-03,2099-07-05,Zeist,NL,52.09,5.23,Europe/Amsterdam`;

/** Fits FESTIVAL_CSV's days. */
export const timetableCsv = (count: number): string =>
  linesOf("artist,stage,day,start,end", count, (n) => {
    const hour = 10 + (n % 12);
    return `Act ${n},Stage ${Math.floor(n / 36)},2099-07-0${3 + (Math.floor(n / 12) % 3)},${hour}:00,${hour}:50`;
  });

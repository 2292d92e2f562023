import { z } from 'zod';

/** The version of every stored value. A change to a stored shape raises it and migrates the old one here. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function seal(json: string): string {
  return `{"version":${FORMAT_VERSION},"data":${json}}`;
}

/** Throws when the text is not a value of this format. */
export function unseal(text: string): unknown {
  return envelopeSchema.parse(JSON.parse(text)).data;
}

/** iOS reports no physical display size, so it is looked up by model identifier. */

// The keys are pixels per inch; the values are identifiers without their family name.
const MODELS_BY_FAMILY: Record<string, Record<number, string>> = {
  iPhone: {
    326: '10,1 10,4 11,8 12,1 12,8 14,6',
    401: '10,2 10,5',
    458: '10,3 10,6 11,2 11,4 11,6 12,3 12,5 13,4 14,3 14,8',
    460: '13,2 13,3 14,2 14,5 14,7 15,2 15,3 15,4 15,5 16,1 16,2 17,1 17,2 17,3 17,4 17,5 18,1 18,2 18,3 18,4 18,5',
    476: '13,1 14,4',
  },
  iPad: { 326: '11,1 11,2 14,1 14,2 16,1 16,2' },
};

const DEFAULT_IPHONE_PPI = 460;
const DEFAULT_IPAD_PPI = 264;
// Up to this generation, every iPad other than a mini has the default density.
const LAST_KNOWN_IPAD_GENERATION = 17;

/** An unlisted model gets the usual density of its family, with `isKnown` false. */
export function getApplePixelDensity(modelId: string | null): { ppi: number; isKnown: boolean } {
  const [, family = 'iPhone', model = ''] = /^(iPhone|iPad)(\d+,\d+)$/.exec(modelId ?? '') ?? [];
  const entry = Object.entries(MODELS_BY_FAMILY[family]).find(([, models]) =>
    models.split(' ').includes(model),
  );
  if (entry) return { ppi: Number(entry[0]), isKnown: true };
  if (family === 'iPhone') return { ppi: DEFAULT_IPHONE_PPI, isKnown: false };
  return { ppi: DEFAULT_IPAD_PPI, isKnown: parseInt(model, 10) <= LAST_KNOWN_IPAD_GENERATION };
}

export const PAGE_SIZES = {
  metric: { widthPt: 595, heightPt: 842 }, // A4
  imperial: { widthPt: 612, heightPt: 792 }, // US Letter
};

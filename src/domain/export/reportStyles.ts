import { FIXED_COLORS, LIGHT_PALETTE } from '@/theme/palettes';

const { text, textMuted, accent, border, page, fill } = LIGHT_PALETTE;

export const REPORT_MARGIN_PT = 40;

export const REPORT_STYLES = `
@page {
  margin: ${REPORT_MARGIN_PT}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${textMuted}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: ${text}; overflow-wrap: anywhere; }
header { border-bottom: 3pt solid ${FIXED_COLORS.tape}; padding-bottom: 12pt; }
h1 { font-size: 26pt; line-height: 1.15; margin: 4pt 0; }
h2 { font-size: 15pt; line-height: 1.25; }
.brand { font-size: 9pt; font-weight: 700; letter-spacing: 1.5pt; text-transform: uppercase; color: ${accent}; }
.muted { color: ${textMuted}; font-weight: 400; }
table { width: 100%; border-collapse: collapse; }
tr, section, figure { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 4pt 0 4pt 10pt; text-align: left; vertical-align: baseline; border-bottom: 0.5pt solid ${border}; }
th:first-child, td:first-child { padding-left: 0; }
th { font-size: 8pt; color: ${textMuted}; text-transform: uppercase; letter-spacing: 0.5pt; border-bottom-color: ${textMuted}; }
.fixed, .number { white-space: nowrap; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.number span { display: block; font-size: 8pt; }
section { margin-top: 28pt; }
.caution + section { margin-top: 0; break-inside: auto; page-break-inside: auto; }
.heading { margin-bottom: 10pt; break-after: avoid; }
.columns { display: flex; align-items: flex-start; }
.columns > * { flex: 1; min-width: 0; }
.columns > :first-child { margin-right: 18pt; }
.caution + section .columns > figure { flex: 1.35; }
figure { border-radius: 8pt; overflow: hidden; background: ${fill}; }
figure svg { display: block; width: 100%; height: auto; }
figure.plan { background: none; border: 0.5pt solid ${border}; margin-bottom: 12pt; }
.headline { font-size: 24pt; font-weight: 800; line-height: 1.2; }
p + table, .footnote { margin-top: 8pt; }
.caution { margin-bottom: 16pt; }
.note { margin-top: 10pt; padding: 8pt 10pt; border-radius: 6pt; background: ${page}; white-space: pre-wrap; }
.footnote { font-size: 8pt; color: ${textMuted}; }
`;

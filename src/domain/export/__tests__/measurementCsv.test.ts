import * as fc from 'fast-check';
import { parse } from 'papaparse';
import type { Measurement } from '@/domain/measurement/measurement';
import type { UnitFormat } from '@/domain/units/units';
import { buildMeasurement, buildProject } from '@dev/testing/records';
import { SAMPLE_MEASUREMENTS } from '@dev/testing/sampleLibrary';
import { createExportItem } from '../exportItem';
import { buildMeasurementCsv } from '../measurementCsv';

const METRIC: UnitFormat = { unit: 'metric', precision: 2 };

function buildCsv(measurements: Measurement[], format = METRIC) {
  const items = measurements.map((item) => createExportItem(item, { flat: buildProject() }));
  return buildMeasurementCsv(items, format);
}

function readRows(measurements: Measurement[], format = METRIC) {
  const options = { header: true, skipEmptyLines: true, delimiter: ',', newline: '\r\n' } as const;
  return parse<Record<string, string>>(buildCsv(measurements, format), options).data;
}

test('starts with a byte order mark and ends each line with CRLF', () => {
  expect(buildCsv([buildMeasurement()])).toMatch(/^\uFEFF"Project",[^\n]+\r\n[^\n]+\r\n$/);
});

test('gives the displayed text beside millimetres', () => {
  const desk = buildMeasurement({
    projectId: 'flat',
    createdAt: new Date(2026, 5, 1, 9, 5).getTime(),
  });

  expect(readRows([desk], { unit: 'imperial', precision: 2 })).toMatchObject([
    {
      Project: 'New flat',
      Name: 'Desk',
      Date: '2026-06-01 09:05',
      Value: '3′ 3 3/8″',
      'Length (mm)': '1000',
      'Length uncertainty (mm)': '12',
    },
  ]);
});

test.each([
  ['Hinge screw', 'Length', 'Length (mm)', '32'],
  ['Bookcase', 'Height', 'Length (mm)', '2020'],
  ['Rug', 'Area', 'Area (mm²)', '6000000'],
  ['Rug', 'Side 2', 'Length (mm)', '3000'],
  ['Washing machine', 'Pitch', 'Angle (°)', '-1.2'],
  ['Living room', 'Floor area', 'Area (mm²)', '17000000'],
  ['Television', 'Screen height', 'Length (mm)', '809.4'],
  ['Studio', 'Ceiling', 'Length (mm)', '2400'],
  ['Alcove', 'Depth', 'Length (mm)', '600'],
])('%s has a row %s whose %s is %s', (name, quantity, column, expected) => {
  expect(readRows(SAMPLE_MEASUREMENTS)).toContainEqual(
    expect.objectContaining({ Name: name, Quantity: quantity, [column]: expected }),
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '\n=1\n+1'])(
  'the formula %j is prefixed with an apostrophe',
  (text) => {
    expect(readRows([buildMeasurement({ name: text, note: text })])).toMatchObject([
      { Name: `'${text}`, Note: `'${text}` },
    ]);
  },
);

test.each(['<b>', 'a,"b"', 'a;=1', '../x', '🛋️', 'غرفة النوم', 'one\r\ntwo'])(
  'the text %j is unchanged',
  (text) => {
    expect(readRows([buildMeasurement({ name: text, note: text })])).toMatchObject([
      { Name: text, Note: text },
    ]);
  },
);

test('any note is read back as one cell', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (note) => {
      const rows = readRows([buildMeasurement({ note })]);

      expect([[note], [`'${note}`]]).toContainEqual(rows.map((row) => row.Note));
    }),
  );
});

import { strFromU8 } from 'fflate';
import { createExportItem } from '@/domain/export/exportItem';
import type { Measurement } from '@/domain/measurement/measurement';
import type { UnitSystem } from '@/domain/units/units';
import type { PdfPage } from '@/services/exportServices';
import { createSampleStorage } from '@dev/testing/backupFiles';
import { buildMeasurement, buildProject } from '@dev/testing/records';
import { SAMPLE_MEASUREMENTS } from '@dev/testing/sampleLibrary';
import { createTestStorage } from '@dev/testing/storageHarness';
import { writeExportFile } from '../exportFiles';
import { createPdfOption } from '../reportOptions';

const [desk] = SAMPLE_MEASUREMENTS;

async function printPage(
  measurements: Measurement[],
  { title = 'Report', unit = 'metric' as UnitSystem, storage = createTestStorage() } = {},
): Promise<PdfPage> {
  const renderPdf = jest.fn();
  const projects = { flat: buildProject({ name: title }) };
  const items = measurements.map((measurement) => createExportItem(measurement, projects));
  await createPdfOption(title, items).createContent({
    fileStore: storage.fileStore,
    pdf: { renderPdf },
    unitFormat: { unit, precision: 2 },
    capturePreview: jest.fn(),
    reportProgress: jest.fn(),
    signal: new AbortController().signal,
  });
  return renderPdf.mock.calls[0][0];
}

describe('the PDF summary', () => {
  test.each(['1.00 m', '3.2 cm', '2.02 m', '6.00 m²', '0.2°', '1.3°', '17.00 m²', '65″', '1.20 m'])(
    'of every tool has the headline %s',
    async (text) => {
      const { html } = await printPage(SAMPLE_MEASUREMENTS);

      expect(html).toContain(`<p class="headline">${text}</p>`);
    },
  );

  test('embeds the screenshot with its label in the current unit', async () => {
    const storage = await createSampleStorage();

    const { html } = await printPage([desk], { unit: 'imperial', storage });

    expect(html).toMatch(/<image href="data:image\/jpeg;base64,[^]*>3′ 3 3\/8″<\/text>/);
  });

  test('has no picture for a screenshot that is missing', async () => {
    expect((await printPage([desk])).html).not.toContain('<figure');
  });

  test('draws the plan of a room', async () => {
    const { html } = await printPage(SAMPLE_MEASUREMENTS.filter(({ type }) => type === 'room'));

    expect(html).toContain('<figure class="plan"><svg');
  });

  test('says how many pictures it leaves out to limit its size', async () => {
    const storage = await createSampleStorage();
    jest.spyOn(storage.fileStore, 'getFileSize').mockResolvedValue(10_000_000);
    const measurements = ['a', 'b', 'c'].map((id) => ({ ...desk, id }));

    const { html } = await printPage(measurements, { storage });

    expect(html).toContain('small enough to send: 1 picture.');
  });

  test.each([
    ['metric', 595],
    ['imperial', 612],
  ] as const)('in %s units is %i pt wide', async (unit, widthPt) => {
    expect(await printPage([desk], { unit })).toMatchObject({ widthPt });
  });

  test.each([
    ['<b>x', '&lt;b&gt;x'],
    ['a,"b"&\'', 'a,&quot;b&quot;&amp;&#39;'],
    ['</title><script>', '&lt;/title&gt;&lt;script&gt;'],
    ['=1+1 ../x 🛋️ غرفة', '=1+1 ../x 🛋️ غرفة'],
  ])('shows %s as text wherever a name or note appears', async (text, escapedText) => {
    const buildHtml = async (value: string) => {
      const fields = { name: value, note: value, projectId: 'flat' };
      const single = await printPage([buildMeasurement(fields)], { title: value });
      const project = await printPage([buildMeasurement(fields), desk], { title: value });
      return single.html + project.html;
    };

    const expected = (await buildHtml('PLACEHOLDER')).replaceAll('PLACEHOLDER', escapedText);

    expect(await buildHtml(text)).toBe(expected);
  });
});

describe('an export file', () => {
  afterEach(() => jest.restoreAllMocks());

  test('does not replace an earlier one of the same name', async () => {
    const { fileStore } = createTestStorage();
    const { uri } = await writeExportFile(fileStore, 'Desk', 'csv', 'first');

    await writeExportFile(fileStore, 'Desk', 'csv', 'second');

    expect(strFromU8(await fileStore.readBytes(uri))).toBe('first');
  });

  test('is deleted by an export more than a day later', async () => {
    const { fileStore } = createTestStorage();
    const { uri } = await writeExportFile(fileStore, 'Desk', 'csv', 'first');
    const laterMs = Date.now() + 25 * 60 * 60 * 1000;
    jest.spyOn(Date, 'now').mockReturnValue(laterMs);

    await writeExportFile(fileStore, 'Rug', 'csv', 'second');

    expect(await fileStore.getFileSize(uri)).toBeNull();
  });
});

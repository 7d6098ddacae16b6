import * as fc from 'fast-check';
import { groupByProject, listSavedItems } from '@/domain/library/savedList';
import { buildMeasurement, buildProject } from '@dev/testing/records';

const flat = buildProject({ id: 'flat', name: 'Flat', createdAt: 1 });
const garden = buildProject({ id: 'garden', name: 'Garden', createdAt: 2 });

function listLabels(measurements, projects, query = '') {
  return listSavedItems(groupByProject(measurements, projects), query).map((item) =>
    item.kind === 'header'
      ? `${item.project?.name ?? 'No project'} (${item.rowCount})`
      : item.measurement.name,
  );
}

function isFound(name, query) {
  return listLabels([buildMeasurement({ name })], [], query).length > 0;
}

describe('grouping', () => {
  test('orders groups by their newest measurement', () => {
    const measurements = [
      buildMeasurement({ id: 'a', name: 'Desk', projectId: 'flat', createdAt: 40 }),
      buildMeasurement({ id: 'b', name: 'Screw', projectId: null, createdAt: 30 }),
      buildMeasurement({ id: 'c', name: 'Fence', projectId: 'garden', createdAt: 20 }),
      buildMeasurement({ id: 'd', name: 'Sofa', projectId: 'flat', createdAt: 10 }),
    ];

    expect(listLabels(measurements, [garden, flat])).toEqual([
      'Flat (2)',
      'Desk',
      'Sofa',
      'No project (1)',
      'Screw',
      'Garden (1)',
      'Fence',
    ]);
  });

  test('orders an empty project by its own creation time', () => {
    const measurements = [buildMeasurement({ projectId: 'flat', createdAt: 1 })];

    expect(listLabels(measurements, [flat, garden])).toEqual(['Garden (0)', 'Flat (1)', 'Desk']);
  });

  test('lists a measurement whose project is missing under No project', () => {
    expect(listLabels([buildMeasurement({ projectId: 'deleted' })], [])).toEqual([
      'No project (1)',
      'Desk',
    ]);
  });

  test('gives every item a unique key, even when a project and a measurement share an id', () => {
    const groups = groupByProject([buildMeasurement({ id: 'flat' })], [flat]);

    const keys = listSavedItems(groups, '').map(({ key }) => key);

    expect(new Set(keys).size).toBe(3);
  });

  test('lists every measurement exactly once', () => {
    const projectIds = fc.array(fc.constantFrom('flat', 'garden', 'deleted', null));
    fc.assert(
      fc.property(projectIds, (ids) => {
        const measurements = ids.map((projectId, index) =>
          buildMeasurement({ id: `item-${index}`, name: `Item ${index}`, projectId }),
        );

        const names = listLabels(measurements, [flat, garden]).filter((label) =>
          label.startsWith('Item'),
        );

        expect(names.sort()).toEqual(measurements.map(({ name }) => name).sort());
      }),
    );
  });
});

describe('search', () => {
  test('omits groups without a match, and counts only the matches', () => {
    const measurements = [
      buildMeasurement({ id: 'a', name: 'Desk', projectId: 'flat' }),
      buildMeasurement({ id: 'b', name: 'Sofa', projectId: 'flat' }),
      buildMeasurement({ id: 'c', name: 'Screw', projectId: null }),
    ];

    expect(listLabels(measurements, [flat, garden], 'desk')).toEqual(['Flat (1)', 'Desk']);
  });

  test.each([
    ['Standing desk', 'DESK'],
    ['Standing desk', '  standing   desk '],
    ['Télé du séjour', 'sejour'],
    ['Cafe table', 'café'],
    ['Café table', 'cafe\u0301'],
    ['Straße', 'strasse'],
    ['Kjøkken', 'kjokken'],
    ['Łazienka', 'lazienka'],
    ['IŞIK', 'ışık'],
    ['İç kapı', 'ic kapi'],
    ['Τοίχος', 'ΤΟΙΧΟΣ'],
    ['مَطْبَخ', 'مطبخ'],
    ['أريكة', 'اريكة'],
    ['Ｄｅｓｋ', 'desk'],
    ['Anna’s desk', "anna's"],
    ['Desk (left) 2*', '(left) 2*'],
  ])('finds %s with the query %s', (name, query) => {
    expect(isFound(name, query)).toBe(true);
  });

  test.each([
    ['Desk', 'sofa'],
    ['Desk', '.*'],
    ['कमरा', 'काम'],
  ])('does not find %s with the query %s', (name, query) => {
    expect(isFound(name, query)).toBe(false);
  });

  test('finds any name with that name as the query', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (name) => isFound(name, name)));
  });
});

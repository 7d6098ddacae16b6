/** The files that only a room plan offers. */
import { PAGE_SIZES } from '@/domain/export/pageSizes';
import { REPORT_MARGIN_PT } from '@/domain/export/reportStyles';
import { createPlanCsv } from '@/domain/room/export/planCsv';
import { createPlanDxf } from '@/domain/room/export/planDxf';
import { createPlanHtml } from '@/domain/room/export/planHtml';
import { createPlanSvg } from '@/domain/room/export/planSvg';
import type { RoomPlan } from '@/domain/room/roomPlan';
import type { FileExportOption } from './exportOption';

const SVG_SIZE = { width: 800, height: 600 };

export function getRoomExportOptions(plan: RoomPlan, name: string): FileExportOption[] {
  return [
    {
      fileType: 'pdf',
      title: 'Scale drawing',
      caption: 'A dimensioned PDF, with quantities',
      icon: 'tool:floor-plan',
      createContent: async ({ pdf, unitFormat }) => ({
        temporaryUri: await pdf.renderPdf({
          html: createPlanHtml(plan, name, unitFormat, Date.now()),
          marginPt: REPORT_MARGIN_PT,
          ...PAGE_SIZES[unitFormat.unit],
        }),
      }),
    },
    {
      fileType: 'csv',
      title: 'CSV table',
      caption: 'Walls, openings and quantities',
      icon: 'grid-outline',
      createContent: async () => createPlanCsv(plan, name),
    },
    {
      fileType: 'svg',
      title: 'SVG drawing',
      caption: 'For design and drawing apps',
      icon: 'tool:vector-square',
      createContent: async ({ unitFormat }) => createPlanSvg(plan, unitFormat, SVG_SIZE),
    },
    {
      fileType: 'dxf',
      title: 'DXF drawing',
      caption: 'Full size, for CAD programs',
      icon: 'tool:ruler-square-compass',
      createContent: async ({ unitFormat }) => createPlanDxf(plan, unitFormat),
    },
  ];
}

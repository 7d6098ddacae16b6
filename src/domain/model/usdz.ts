/** Writes models as USDZ: one USDA layer in an uncompressed ZIP archive. */
import { zipSync } from 'fflate';
import type { CooperativeTask } from './cooperativeTask';
import { toLinearColor } from './linearColor';
import { formatCoordinate, ModelText } from './modelText';
import { getTriangleCount, type ModelPart } from './triangleMesh';

const LAYER_NAME = 'model.usda';
// USDZ requires file data to start at a multiple of 64 bytes. An extra field pads the ZIP header,
// which takes 30 bytes, the name and 4 bytes for the field's identifier and length.
const PADDING_FIELD_ID = 0x1986;
const PADDING_SIZE = 64 - 30 - LAYER_NAME.length - 4;
const LAYER_HEADER = `#usda 1.0
(
  defaultPrim = "Model"
  metersPerUnit = 1
  upAxis = "Y"
)

def Xform "Model"
{
`;

function formatTuple(x: number, y: number, z: number): string {
  return `(${formatCoordinate(x)}, ${formatCoordinate(y)}, ${formatCoordinate(z)})`;
}

function formatMaterial({ name, color }: ModelPart): string {
  const [red, green, blue] = toLinearColor(color);
  return `  def Material "${name}Material"
  {
    token outputs:surface.connect = </Model/${name}Material/Surface.outputs:surface>
    def Shader "Surface"
    {
      uniform token info:id = "UsdPreviewSurface"
      color3f inputs:diffuseColor = ${formatTuple(red, green, blue)}
      float inputs:roughness = 1
      token outputs:surface
    }
  }
`;
}

async function appendMesh(text: ModelText, part: ModelPart, task: CooperativeTask): Promise<void> {
  text.append(`  def Mesh "${part.name}" (prepend apiSchemas = ["MaterialBindingAPI"])
  {
    rel material:binding = </Model/${part.name}Material>
    uniform token subdivisionScheme = "none"
    int[] faceVertexCounts = [${'3, '.repeat(getTriangleCount(part) - 1)}3]
    int[] faceVertexIndices = [`);
  await text.appendTriples(
    part.indices,
    (a, b, c) => `${a}, ${b}, ${c}`,
    ', ',
    task.getStage(0, 0.3),
  );
  text.append(']\n    point3f[] points = [');
  await text.appendTriples(part.positions, formatTuple, ', ', task.getStage(0.3, 0.65));
  text.append(']\n    normal3f[] normals = [');
  await text.appendTriples(part.normals, formatTuple, ', ', task.getStage(0.65, 1));
  text.append('] (interpolation = "vertex")\n  }\n');
}

export async function encodeUsdz(parts: ModelPart[], task: CooperativeTask): Promise<Uint8Array> {
  const text = new ModelText();
  text.append(LAYER_HEADER);
  for (const part of parts) {
    text.append(formatMaterial(part));
    await appendMesh(text, part, task);
  }
  text.append('}\n');
  const extra = { [PADDING_FIELD_ID]: new Uint8Array(PADDING_SIZE) };
  return zipSync({ [LAYER_NAME]: [text.toBytes(), { level: 0, extra }] });
}

/** Writes models as Wavefront OBJ, in metres with y up. One file cannot hold materials. */
import type { CooperativeTask } from './cooperativeTask';
import { formatCoordinate, ModelText } from './modelText';
import type { ModelPart } from './triangleMesh';

function formatVertex(x: number, y: number, z: number): string {
  return `v ${formatCoordinate(x)} ${formatCoordinate(y)} ${formatCoordinate(z)}\n`;
}

export async function encodeObj(parts: ModelPart[], task: CooperativeTask): Promise<Uint8Array> {
  const text = new ModelText();
  text.append('# Truespan. Units are metres, and y is up.\n');
  // Vertex numbers start at 1 and continue across objects.
  let firstNumber = 1;
  for (const { name, positions, indices } of parts) {
    text.append(`o ${name}\n`);
    await text.appendTriples(positions, formatVertex, '', task.getStage(0, 0.5));
    await text.appendTriples(
      indices,
      (a, b, c) => `f ${a + firstNumber} ${b + firstNumber} ${c + firstNumber}\n`,
      '',
      task.getStage(0.5, 1),
    );
    firstNumber += positions.length / 3;
  }
  return text.toBytes();
}

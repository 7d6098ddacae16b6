/** A drag of the TV along its wall. It changes on every touch event, so it lives outside React. */
import type { Ray } from '@/domain/geometry/plane';
import { addVectors, subtractVectors, type Vec3 } from '@/domain/geometry/vec3';
import { findNearPlaneHit } from '@/domain/wall/definedWall';
import type { TvMount } from './tvMount';

export class TvDrag {
  private state: { mount: TvMount; touchToCenter: Vec3 } | null = null;

  /** Null outside a drag. */
  getMount(): TvMount | null {
    return this.state?.mount ?? null;
  }

  /** The TV keeps its offset from the finger, so a drag can start anywhere on the wall. */
  start(mount: TvMount, touchRay: Ray): void {
    const touch = findNearPlaneHit(touchRay, mount);
    this.state = touch && { mount, touchToCenter: subtractVectors(mount.origin, touch) };
  }

  move(touchRay: Ray): void {
    if (!this.state) return;
    const { mount, touchToCenter } = this.state;
    const touch = findNearPlaneHit(touchRay, mount);
    if (touch) this.state.mount = { ...mount, origin: addVectors(touch, touchToCenter) };
  }

  /** Returns where the drag left the TV. */
  finish(): TvMount | null {
    const mount = this.getMount();
    this.state = null;
    return mount;
  }
}

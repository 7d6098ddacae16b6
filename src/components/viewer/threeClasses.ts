/**
 * The parts of three that the app uses, by their own paths. Metro does no tree shaking, so the
 * package index would add every loader, curve and animation class to the bundle.
 */
export { PerspectiveCamera } from 'three/src/cameras/PerspectiveCamera.js';
export { BackSide } from 'three/src/constants.js';
export { BufferAttribute } from 'three/src/core/BufferAttribute.js';
export { BufferGeometry } from 'three/src/core/BufferGeometry.js';
export { GridHelper } from 'three/src/helpers/GridHelper.js';
export { DirectionalLight } from 'three/src/lights/DirectionalLight.js';
export { HemisphereLight } from 'three/src/lights/HemisphereLight.js';
export { LineBasicMaterial } from 'three/src/materials/LineBasicMaterial.js';
export { MeshBasicMaterial } from 'three/src/materials/MeshBasicMaterial.js';
export { MeshLambertMaterial } from 'three/src/materials/MeshLambertMaterial.js';
export { Color } from 'three/src/math/Color.js';
export { Sphere } from 'three/src/math/Sphere.js';
export { Vector3 } from 'three/src/math/Vector3.js';
export { LineSegments } from 'three/src/objects/LineSegments.js';
export { Mesh } from 'three/src/objects/Mesh.js';
export { WebGLRenderer } from 'three/src/renderers/WebGLRenderer.js';
export { Fog } from 'three/src/scenes/Fog.js';
export { Scene } from 'three/src/scenes/Scene.js';

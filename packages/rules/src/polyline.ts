import type { LngLat } from './geo';

// Google's encoded polyline: each step from the previous vertex, five bits to a printable character.
const FIRST_CHARACTER = 63;
const MORE = 0x20;

function encodeStep(step: number): string {
  let rest = step < 0 ? ~(step << 1) : step << 1;
  let text = '';
  for (; rest >= MORE; rest >>>= 5) {
    text += String.fromCharCode(((rest % MORE) | MORE) + FIRST_CHARACTER);
  }
  return text + String.fromCharCode(rest + FIRST_CHARACTER);
}

/** Five digits keep a vertex to about a metre, in a fifth of the bytes that JSON takes. */
export function encodePolyline(vertices: readonly LngLat[], digits: 5 | 6 = 5): string {
  const scale = 10 ** digits;
  let [lastX, lastY] = [0, 0];
  return vertices
    .map(([lng, lat]) => {
      const x = Math.round(lng * scale);
      const y = Math.round(lat * scale);
      const text = encodeStep(y - lastY) + encodeStep(x - lastX);
      lastX = x;
      lastY = y;
      return text;
    })
    .join('');
}

export function decodePolyline(text: string, digits: 5 | 6 = 5): LngLat[] {
  const scale = 10 ** digits;
  let at = 0;
  const readStep = (): number => {
    let bits = 0;
    for (let shift = 0, chunk = MORE; chunk >= MORE; shift += 5) {
      chunk = text.charCodeAt(at++) - FIRST_CHARACTER;
      bits |= (chunk & 0x1f) << shift;
    }
    return bits & 1 ? ~(bits >>> 1) : bits >>> 1;
  };

  const vertices: LngLat[] = [];
  for (let x = 0, y = 0; at < text.length;) {
    y += readStep();
    x += readStep();
    vertices.push([x / scale, y / scale]);
  }
  return vertices;
}
